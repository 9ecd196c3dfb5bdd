// English, Spanish, French, German and Portuguese month names, January first.
export const MONTH_NAMES = [
  'january jan enero janvier januar janeiro',
  'february feb febrero février februar fevereiro',
  'march mar marzo mars märz março',
  'april apr abril avril',
  'may mayo mai maio',
  'june jun junio juin juni junho',
  'july jul julio juillet juli julho',
  'august aug agosto août',
  'september sept sep septiembre septembre setembro',
  'october oct octubre octobre oktober outubro',
  'november nov noviembre novembre novembro',
  'december dec diciembre décembre dezember dezembro',
].map((names) => names.split(' '));

// The same languages, Sunday first.
export const WEEKDAY_NAMES = [
  'sunday sun domingo dimanche sonntag',
  'monday mon lunes lundi montag segunda-feira',
  'tuesday tues tue martes mardi dienstag terça-feira',
  'wednesday weds wed miércoles mercredi mittwoch quarta-feira',
  'thursday thurs thur thu jueves jeudi donnerstag quinta-feira',
  'friday fri viernes vendredi freitag sexta-feira',
  'saturday sat sábado samedi samstag',
].map((names) => names.split(' '));
