import { once } from 'es-toolkit';
import type { Geodata, Municipality, Town, TownTable } from '../../types/location.types';

function splitRows(rows: string): string[] {
  return rows ? rows.split('\n') : [];
}

function parseMunicipality(row: string): Municipality {
  const [code = '', prefectureName = '', name = ''] = row.split(',');
  return { code, name, prefectureName };
}

/** Reads nothing from `geodata` until a method is called. */
export function createTownTable(geodata: Geodata): TownTable {
  const listMunicipalities = once(() => splitRows(geodata.readMunicipalityRows()).map(parseMunicipality));

  function readTowns(municipalityCode: string): Town[] {
    const pointRows = splitRows(geodata.readTownPointRows(municipalityCode));
    return splitRows(geodata.readTownNameRows(municipalityCode)).map((name, index) => {
      const [lat, lon] = pointRows[index]?.split(',') ?? [];
      return { name, lat: Number(lat), lon: Number(lon) };
    });
  }

  function searchTownNames(text: string): string[] {
    return listMunicipalities()
      .map(({ code }) => code)
      .filter((code) => geodata.readTownNameRows(code).includes(text));
  }

  return { listMunicipalities, readTowns, searchTownNames };
}
