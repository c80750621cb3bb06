import { encodeGeodata } from '../../scripts/geodata/encodeGeodata';
import { TOWN_FIXTURE } from '../../scripts/geodata/townFixture';
import { createGeocoder } from '../../src/domain/address/geocoder';
import { createTownTable } from '../../src/domain/address/townTable';

/** The production geocoder. It knows every municipality, and only the towns in `townsByCode`. */
export function createFakeGeocoder(townsByCode = TOWN_FIXTURE) {
  return createGeocoder(createTownTable(encodeGeodata(townsByCode)));
}
