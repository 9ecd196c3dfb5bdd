import { getFunctions } from 'firebase-admin/functions';

export function createTaskQueue(firebaseApp) {
  return {
    enqueue: (functionName, data, options) =>
      getFunctions(firebaseApp).taskQueue(functionName).enqueue(data, options),
  };
}
