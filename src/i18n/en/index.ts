import { about } from './about';
import { backup } from './backup';
import { checklist } from './checklist';
import { common } from './common';
import { compare } from './compare';
import { costs } from './costs';
import { detail } from './detail';
import { edit } from './edit';
import { flags } from './flags';
import { hazards } from './hazards';
import { list } from './list';
import { location } from './location';
import { market } from './market';
import { notes } from './notes';
import { photos } from './photos';
import { priceHistory } from './priceHistory';
import { recovery } from './recovery';
import { scores } from './scores';
import { settings } from './settings';
import { share } from './share';
import { zoning } from './zoning';

export const en = {
  about,
  backup,
  checklist,
  common,
  compare,
  costs,
  detail,
  edit,
  flags,
  hazards,
  list,
  location,
  market,
  notes,
  photos,
  priceHistory,
  recovery,
  scores,
  settings,
  share,
  zoning,
};
