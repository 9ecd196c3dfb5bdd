const DEFAULT_CODE_PAGE = 'cp1252';

const COUNTRIES_BY_CODE_PAGE = {
  cp874: 'TH',
  cp932: 'JP',
  cp949: 'KR',
  cp1250: 'AL BA CZ HR HU ME PL RO RS SI SK TM',
  cp1251: 'BG BY KG KZ MK MN RU TJ UA',
  cp1253: 'CY GR',
  cp1254: 'AZ TR UZ',
  cp1255: 'IL',
  cp1256: 'AE AF BH DZ EG IQ IR JO KW LB LY MA OM PK PS QA SA SD SY TN YE',
  cp1257: 'EE LT LV',
  cp1258: 'VN',
  big5hkscs: 'HK MO TW',
  gb18030: 'CN',
};

/** Returns the code page in which Windows saves non-Unicode text for the ISO 3166 code `country`. */
export function getLegacyCodePage(country) {
  const hasCountry = (codePage) => COUNTRIES_BY_CODE_PAGE[codePage].split(' ').includes(country);
  return Object.keys(COUNTRIES_BY_CODE_PAGE).find(hasCountry) ?? DEFAULT_CODE_PAGE;
}
