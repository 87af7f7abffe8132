import { expect, it } from 'vitest';
import {
  formatHouseRange,
  formatStreetName,
} from '../src/geocode/import/format-address.js';

it.each([
  ['VALENCIA ST', 'Valencia St'],
  ['03RD ST', '3rd St'],
  ['10TH AVE NW', '10th Ave NW'],
  ['MCALLISTER ST', 'McAllister St'],
  ["O'FARRELL ST", "O'Farrell St"],
  ["SAINT MARY'S AVE", "Saint Mary's Ave"],
  ['US HWY 101A', 'US Hwy 101A'],
  ['CAÑADA RD', 'Cañada Rd'],
  ['DeKalb Ave', 'DeKalb Ave'],
])('formats the street %s as %s', (name, expected) => {
  expect(formatStreetName(name)).toBe(expected);
});

it.each([
  [['898', '800', '', ''], '800–898'],
  [['99', '101', '98', '100'], '98–101'],
  [['37-99', '37-01', '', ''], '37-01–37-99'],
  [['12', '12', '0', '0'], '12'],
  [['0', '0', '', ''], null],
])('formats the house numbers %j as %s', (houseNumbers, expected) => {
  expect(formatHouseRange(houseNumbers)).toBe(expected);
});
