import { MAX_LIST_NAME_LENGTH } from '../../../functions/domain/contacts/collections.js';
import { strings } from '../../i18n/strings.js';
import NameSheet from './NameSheet.js';

const text = strings.contacts.lists;

export default function ListNameSheet(props) {
  return (
    <NameSheet
      title={text.create}
      label={text.name}
      requiredMessage={text.nameRequired}
      maxLength={MAX_LIST_NAME_LENGTH}
      {...props}
    />
  );
}
