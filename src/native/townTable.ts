import { geodata } from '../assets/geodata';
import { createTownTable } from '../domain/address/townTable';

export const townTable = createTownTable(geodata);
