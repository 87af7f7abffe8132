import type { Location } from '../src/domain/location';
import { parseSign } from '../src/domain/sign/parseSign';
import type { Services } from '../src/services/createServices';
import { buildLocation } from '../test/builders';
import { SAMPLE_SIGNS } from './sampleSigns';
import { browserPhotoStorage } from './standIns/browserStorage';
import { drawSignPhoto } from './standIns/drawSignPhoto';

const SAMPLES: (Partial<Location> & { rawText: string })[] = [
  {
    nickname: 'Home',
    parkedHere: true,
    rawText: SAMPLE_SIGNS['2nd and 4th Thursday'],
  },
  {
    nickname: 'Work',
    houseRange: '200–298',
    street: 'Townsend St',
    lat: 37.7781,
    lon: -122.3938,
    rawText: 'NO PARKING\n6AM - 8AM\nFRIDAY\nSTREET CLEANING',
  },
  {
    nickname: 'Gym',
    houseRange: '2200–2298',
    street: 'Harrison St',
    lat: 37.7613,
    lon: -122.4129,
    rawText: SAMPLE_SIGNS['Two schedules'],
  },
  {
    nickname: 'Library',
    houseRange: '300–398',
    street: 'Bartlett St',
    lat: 37.7514,
    lon: -122.4195,
    rawText: SAMPLE_SIGNS['Last Monday'],
  },
];

export async function addSampleLocations({
  alerts,
  locations,
}: Services): Promise<void> {
  for (const sample of SAMPLES) {
    const { rules } = parseSign([{ text: sample.rawText }]);
    const photoLocalUri = await browserPhotoStorage.importPhoto(
      drawSignPhoto(sample.rawText)
    );
    await locations.createLocation(
      buildLocation({ parkedHere: false, rules, photoLocalUri, ...sample })
    );
  }
  await alerts.requestPermission();
}
