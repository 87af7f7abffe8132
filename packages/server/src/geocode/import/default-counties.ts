/** FIPS codes of the counties of the main street-sweeping cities. */
export const DEFAULT_COUNTY_CODES = [
  '06001', // Alameda: Oakland, Berkeley
  '06037', // Los Angeles
  '06059', // Orange: Anaheim, Santa Ana
  '06067', // Sacramento
  '06073', // San Diego
  '06075', // San Francisco
  '06085', // Santa Clara: San Jose
  '08031', // Denver
  '11001', // District of Columbia
  '17031', // Cook: Chicago
  '24510', // Baltimore
  '25017', // Middlesex: Cambridge, Somerville
  '25025', // Suffolk: Boston
  '27053', // Hennepin: Minneapolis
  '29510', // St. Louis
  '34013', // Essex: Newark
  '34017', // Hudson: Jersey City, Hoboken
  '36005', // Bronx
  '36047', // Kings: Brooklyn
  '36061', // New York: Manhattan
  '36081', // Queens
  '42003', // Allegheny: Pittsburgh
  '42101', // Philadelphia
  '55079', // Milwaukee
];
