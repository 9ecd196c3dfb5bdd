import Banner from '../../design/Banner.js';
import { describeError } from '../../i18n/describeError.js';
import { strings } from '../../i18n/strings.js';

const FINAL_ERROR_CODES = [
  'credits_exhausted',
  'credits_insufficient',
  'model_unconfigured',
  'model_refused',
  'consent_required',
  'invalid_input',
];

/** Shows the failure of a `usePaidRequest` call, with a retry where one can succeed. */
export default function PaidRequestError({ paidRequest }) {
  const { request, error, startRequest, dismissRequest } = paidRequest;
  if (error === null) return null;
  const retryRequest = () =>
    startRequest({
      functionName: request.function_name,
      input: request.input,
      context: request.context,
    });
  const isFinal = FINAL_ERROR_CODES.includes(error.code);
  return (
    <Banner
      tone="error"
      message={describeError(error)}
      actionLabel={isFinal ? strings.common.dismiss : strings.common.tryAgain}
      onAction={isFinal ? dismissRequest : retryRequest}
    />
  );
}
