import { mapValues } from 'es-toolkit';
import type { Geodata, Town } from '../../src/types/location.types';
import { listMunicipalities } from './municipalities';

export type TownsByMunicipalityCode = Record<string, Town[]>;

/** Encodes towns in the row format that `createTownTable` reads. */
export function encodeGeodata(townsByCode: TownsByMunicipalityCode): Geodata {
  const nameRows = mapValues(townsByCode, (towns) => towns.map(({ name }) => name).join('\n'));
  const pointRows = mapValues(townsByCode, (towns) =>
    towns.map(({ lat, lon }) => `${lat},${lon}`).join('\n'),
  );
  const municipalityRows = listMunicipalities()
    .map(({ code, prefectureName, name }) => `${code},${prefectureName},${name}`)
    .join('\n');

  return {
    readMunicipalityRows: () => municipalityRows,
    readTownNameRows: (municipalityCode) => nameRows[municipalityCode] ?? '',
    readTownPointRows: (municipalityCode) => pointRows[municipalityCode] ?? '',
  };
}
