// Each entry is "<abbreviation> <name>". GeoNames' admin code follows a slash where it differs.
const REGION_LISTS = {
  US: `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut,
    DE Delaware, DC District of Columbia, FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois,
    IN Indiana, IA Iowa, KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland,
    MA Massachusetts, MI Michigan, MN Minnesota, MS Mississippi, MO Missouri, MT Montana,
    NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey, NM New Mexico, NY New York,
    NC North Carolina, ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania,
    RI Rhode Island, SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah,
    VT Vermont, VA Virginia, WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming`,
  CA: `AB/01 Alberta, BC/02 British Columbia, MB/03 Manitoba, NB/04 New Brunswick,
    NL/05 Newfoundland, NS/07 Nova Scotia, ON/08 Ontario, PE/09 Prince Edward Island, QC/10 Quebec,
    SK/11 Saskatchewan`,
  AU: `ACT/01 Australian Capital Territory, NSW/02 New South Wales, NT/03 Northern Territory,
    QLD/04 Queensland, SA/05 South Australia, TAS/06 Tasmania, VIC/07 Victoria,
    WA/08 Western Australia`,
  GB: 'ENG England, NI/NIR Northern Ireland, SCT Scotland, WLS Wales',
};

/** Returns `[{ abbreviation, adminCode, name }]`. */
export function listRegions(country) {
  const matches = (REGION_LISTS[country] ?? '').matchAll(/([A-Z]+)(?:\/(\w+))? ([^,]+)/g);
  return Array.from(matches, ([, abbreviation, adminCode = abbreviation, name]) => ({
    abbreviation,
    adminCode,
    name,
  }));
}
