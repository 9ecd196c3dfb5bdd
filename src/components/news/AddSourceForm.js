import { useForm } from 'react-hook-form';
import { MAX_SOURCE_ADDRESS_LENGTH } from '../../../functions/domain/news/limits.js';
import Banner from '../../design/Banner.js';
import Card from '../../design/Card.js';
import FormTextField from '../../design/FormTextField.js';
import { useSourceActions } from '../../hooks/news/useSourceActions.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';
import GuardedButton from '../common/GuardedButton.js';

const text = strings.news.sources;

export default function AddSourceForm() {
  const { addSource } = useSourceActions();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { address: '' } });
  const submitForm = handleSubmit(async ({ address }) => {
    await addSource(address);
    reset();
  });
  const { runAction, isRunning, errorMessage } = useAsyncAction(submitForm, {
    isErrorInline: true,
  });
  const { blockReason, guardAction } = useActionGuard({ kind: 'server' });
  return (
    <Card>
      <FormTextField
        control={control}
        name="address"
        label={text.address}
        placeholder={text.addressPlaceholder}
        rules={requireText(text.addressRequired)}
        maxLength={MAX_SOURCE_ADDRESS_LENGTH}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => blockReason === null && guardAction(runAction)}
      />
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <GuardedButton kind="server" label={text.add} isLoading={isRunning} onPress={runAction} />
    </Card>
  );
}
