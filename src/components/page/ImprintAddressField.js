import { MAX_POSTAL_ADDRESS_LENGTH } from '../../../functions/domain/campaigns/collections.js';
import Button from '../../design/Button.js';
import TextField from '../../design/TextField.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.page.disclaimer;

/** The props are the result of useImprintAddress. */
export default function ImprintAddressField({ address, isApplied, applyAddress }) {
  return (
    <>
      <TextField
        label={texts.address}
        hint={texts.addressHint}
        autoComplete="street-address"
        maxLength={MAX_POSTAL_ADDRESS_LENGTH}
        value={address}
        onChangeText={applyAddress}
      />
      {!isApplied && (
        <Button
          variant="secondary"
          label={texts.applyAddress}
          onPress={() => applyAddress(address)}
        />
      )}
    </>
  );
}
