import { encodeGeodata } from '../../../scripts/geodata/encodeGeodata';
import { TOWN_FIXTURE } from '../../../scripts/geodata/townFixture';
import { createGeocoder } from './geocoder';
import { createTownTable } from './townTable';

describe('table loading', () => {
  function createObservedGeocoder() {
    const geodata = encodeGeodata(TOWN_FIXTURE);
    const readers = Object.keys(geodata).map((name) => jest.spyOn(geodata, name));
    return { geodata, readers, observedGeocoder: createGeocoder(createTownTable(geodata)) };
  }

  it('reads nothing at start-up', () => {
    expect(createObservedGeocoder().readers.map(({ mock }) => mock.calls.length)).toEqual([0, 0, 0]);
  });

  it('reads only the named municipality, once', () => {
    const { geodata, observedGeocoder } = createObservedGeocoder();
    observedGeocoder.geocodeAddress('江東区豊洲1');
    observedGeocoder.geocodeAddress('江東区豊洲2');
    expect(geodata.readTownNameRows.mock.calls).toEqual([['13108']]);
  });
});
