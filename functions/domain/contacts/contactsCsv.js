import Papa from 'papaparse';

// Leading apostrophes are part of the pattern, so that removing one always restores the cell.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
// Without a byte order mark, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

const formatFlag = (isSet) => (isSet ? 'yes' : 'no');

const CELL_READERS = {
  Name: (contact) => contact.name,
  Email: (contact) => contact.email,
  Phone: (contact) => contact.phone,
  Tags: (contact) => contact.tags.join(', '),
  'Rostrum audience': (contact) => contact.scopes.join(', '),
  'Email consent': (contact) => formatFlag(contact.email_consent),
  'Email consent time': (contact) => contact.email_consent_record?.at,
  'Email consent source': (contact) => contact.email_consent_record?.source,
  'Email consent wording': (contact) => contact.email_consent_record?.wording,
  'Unsubscribed email': (contact) => formatFlag(contact.unsubscribed_email),
  'SMS consent': (contact) => formatFlag(contact.sms_consent),
  'SMS consent time': (contact) => contact.sms_consent_record?.at,
  'SMS consent source': (contact) => contact.sms_consent_record?.source,
  'SMS consent wording': (contact) => contact.sms_consent_record?.wording,
  'Unsubscribed SMS': (contact) => formatFlag(contact.unsubscribed_sms),
};

/** Returns CSV text in which no cell is a spreadsheet formula. */
export function formatContactsCsv(contacts) {
  const data = contacts.map((contact) =>
    Object.values(CELL_READERS).map((readCell) => readCell(contact)),
  );
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields: Object.keys(CELL_READERS), data }, { escapeFormulae: FORMULA_PATTERN })
  );
}

/** Removes the apostrophe that keeps a spreadsheet from evaluating `cell`. */
export function unescapeFormula(cell) {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
