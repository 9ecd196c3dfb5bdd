// Counts document operations at the gRPC layer, by Firestore's billing rules, so no kind of query
// or transaction goes uncounted.

const INDEX_ENTRIES_PER_READ = 1000;

function countAggregationReads({ result }) {
  const [count] = Object.values(result?.aggregateFields ?? {});
  return Math.ceil(Number(count?.integerValue ?? 0) / INDEX_ENTRIES_PER_READ);
}

/** Maps a streaming method to the reads that one of its responses costs. */
const READ_COUNTERS = {
  BatchGetDocuments: ({ found, missing }) => (found || missing ? 1 : 0),
  RunQuery: ({ document }) => (document ? 1 : 0),
  RunAggregationQuery: countAggregationReads,
};

/** Each gRPC call that passes through `observeCall` adds to `counts`. A deletion is a write. */
export function createOperationCounter() {
  const counts = { readCount: 0, writeCount: 0 };

  function countStreamReads(stream, countReads) {
    let streamReadCount = 0;
    stream.on('data', (response) => {
      const billedCount = Math.max(1, streamReadCount);
      streamReadCount += countReads(response);
      counts.readCount += Math.max(1, streamReadCount) - billedCount;
    });
  }

  function observeCall(callProperties) {
    const { methodDefinition, argument, call, callback } = callProperties;
    const methodName = methodDefinition.path.split('/').at(-1);
    counts.writeCount += argument?.writes?.length ?? 0;
    if (methodName in READ_COUNTERS) {
      // A query without results costs one read.
      counts.readCount += 1;
      countStreamReads(call, READ_COUNTERS[methodName]);
    }
    if (!methodName.startsWith('List')) return callProperties;
    return {
      ...callProperties,
      callback(error, response) {
        counts.readCount += Math.max(1, response?.documents?.length ?? 0);
        callback(error, response);
      },
    };
  }

  return { counts, observeCall };
}
