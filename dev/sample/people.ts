import type {Applicant} from '@vereda/domain/records/applicant';
import type {Point} from '@vereda/domain/records/values';
import {offsetBy} from '../town';
import type {Dice} from './dice';
import type {Village} from './roads';

const list = (text: string) => text.trim().split(/,\s+/);

const GIVEN_NAMES = list(`
  Luz Marina, José Vicente, Blanca, Jairo, María Elvia, Álvaro, Nubia, Hernando,
  Gloria Inés, Libardo, Yolanda, Edilberto, Rocío, Jhon Fredy, Amparo, Ramiro,
  Sandra Milena, Gustavo, Flor Alba, Arnulfo, Leidy, Orlando, Carmenza, Néstor,
  Dora Lilia, Aldemar, Paola, Reinaldo, Mercedes, Édgar, Olga Lucía, Saúl`);
const SURNAMES = list(`
  Ramírez, Cabrera, Vargas, Silva, Ospina, Calderón, Méndez, Tovar, Ramos, Fierro,
  Parra, Muñoz, Quintero, Artunduaga, Sánchez, Valderrama, Ordóñez, Plazas, Rivera,
  Toledo, Cerquera, Díaz, Gutiérrez, Manrique, Claros, Suárez, Endo, Barrera`);
const FARMS = list(`
  La Fortuna, El Diviso, Los Guaduales, Villa Luz, El Porvenir, La Primavera,
  Los Arrayanes, El Edén, La Ilusión, San José, El Placer, Las Acacias`);

export const inventName = ({pick}: Dice) =>
  `${pick(GIVEN_NAMES)} ${pick(SURNAMES)} ${pick(SURNAMES)}`;

export const inventPhone = ({between}: Dice) =>
  `3${between(10, 21)}5550${between(100, 199)}`;

export const inventApplicant = (
  dice: Dice,
  village: Village,
  agentId: string,
): Applicant & Point => ({
  id: dice.id(),
  fullName: inventName(dice),
  idNumber: String(dice.between(1_900_000_000, 1_999_999_999)),
  phone: inventPhone(dice),
  address: `Finca ${dice.pick(FARMS)}, ${village.name}`,
  ...offsetBy(village, dice.between(-130, 130), dice.between(-130, 130)),
  createdBy: agentId,
});
