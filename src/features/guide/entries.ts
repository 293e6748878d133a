import type { ParseKeys } from 'i18next';

import type { Genus } from './genera';
import { SOURCES, type Source } from './sources';

export type Entry = {
  identification: ParseKeys[];
  diseases: ParseKeys[];
  /** The signs that need care at once. */
  emergency?: ParseKeys;
  habitat: ParseKeys[];
  prevention: ParseKeys[];
  /** Official ones first. */
  sources: Source[];
};

/** The ticks with a short entry, which the guide lists after the main ones. */
export const OTHER_TICKS: Genus[] = ['dermacentor', 'amblyomma', 'rhipicephalus'];

export const ENTRIES: Record<Genus, Entry> = {
  aedes: {
    identification: ['guide.aedes.identification.body', 'guide.aedes.identification.time'],
    diseases: ['guide.aedes.diseases.list', 'guide.aedes.diseases.dengue'],
    emergency: 'guide.aedes.diseases.emergency',
    habitat: ['guide.aedes.habitat.range', 'guide.aedes.habitat.water', 'guide.aedes.habitat.eggs'],
    prevention: ['guide.prevention.scrub', 'guide.prevention.lids', 'guide.prevention.sleeves', 'guide.prevention.screens'],
    sources: [SOURCES.dengue, SOURCES.aedesLife, SOURCES.homeControl, SOURCES.albopictus, SOURCES.aedesMarks],
  },
  culex: {
    identification: ['guide.culex.identification.body', 'guide.culex.identification.rest', 'guide.culex.identification.time'],
    diseases: ['guide.culex.diseases.list', 'guide.culex.diseases.westNile'],
    emergency: 'guide.culex.diseases.emergency',
    habitat: ['guide.culex.habitat.range', 'guide.culex.habitat.water'],
    prevention: ['guide.prevention.scrub', 'guide.prevention.drains', 'guide.prevention.screens', 'guide.prevention.sleeves'],
    sources: [SOURCES.culexLife, SOURCES.homeControl, SOURCES.culexMarks, SOURCES.westNile, SOURCES.houseMosquito],
  },
  anopheles: {
    identification: ['guide.anopheles.identification.body', 'guide.anopheles.identification.rest', 'guide.anopheles.identification.time'],
    diseases: ['guide.anopheles.diseases.list', 'guide.anopheles.diseases.malaria'],
    emergency: 'guide.anopheles.diseases.emergency',
    habitat: ['guide.anopheles.habitat.range', 'guide.anopheles.habitat.water'],
    prevention: ['guide.prevention.net', 'guide.prevention.sleeves', 'guide.prevention.screens', 'guide.prevention.medicine'],
    sources: [SOURCES.malaria, SOURCES.anophelesLife, SOURCES.homeControl, SOURCES.anophelesMarks],
  },
  hyalomma: {
    identification: ['guide.hyalomma.identification.body', 'guide.hyalomma.identification.size', 'guide.hyalomma.identification.hunts'],
    diseases: ['guide.hyalomma.diseases.list', 'guide.hyalomma.diseases.cchf'],
    emergency: 'guide.hyalomma.diseases.emergency',
    habitat: ['guide.hyalomma.habitat.range', 'guide.hyalomma.habitat.ground', 'guide.hyalomma.habitat.season'],
    prevention: ['guide.prevention.clothes', 'guide.prevention.bodyCheck', 'guide.prevention.bareHands', 'guide.prevention.gloves'],
    sources: [SOURCES.cchf, SOURCES.marginatum, SOURCES.cchfPhases, SOURCES.tickPrevention, SOURCES.hyalommaMarks],
  },
  ixodes: {
    identification: ['guide.ixodes.identification.body', 'guide.ixodes.identification.size'],
    diseases: ['guide.ixodes.diseases.list', 'guide.ixodes.diseases.lyme', 'guide.ixodes.diseases.lateLyme'],
    emergency: 'guide.ixodes.diseases.emergency',
    habitat: ['guide.ixodes.habitat.range', 'guide.ixodes.habitat.ground', 'guide.ixodes.habitat.season'],
    prevention: ['guide.prevention.clothes', 'guide.prevention.paths', 'guide.prevention.bodyCheck', 'guide.prevention.vaccine'],
    sources: [SOURCES.ricinus, SOURCES.lyme, SOURCES.lymeCauses, SOURCES.tbe, SOURCES.tickPrevention, SOURCES.blackleggedTick],
  },
  dermacentor: {
    identification: ['guide.dermacentor.identification.body'],
    diseases: ['guide.dermacentor.diseases.list'],
    habitat: ['guide.dermacentor.habitat.range'],
    prevention: ['guide.prevention.clothes', 'guide.prevention.bodyCheck'],
    sources: [SOURCES.tickRanges, SOURCES.tickPrevention, SOURCES.ornateDogTick],
  },
  amblyomma: {
    identification: ['guide.amblyomma.identification.body'],
    diseases: ['guide.amblyomma.diseases.list'],
    habitat: ['guide.amblyomma.habitat.range'],
    prevention: ['guide.prevention.paths', 'guide.prevention.bodyCheck'],
    sources: [SOURCES.tickRanges, SOURCES.tickPrevention, SOURCES.loneStarTick],
  },
  rhipicephalus: {
    identification: ['guide.rhipicephalus.identification.body'],
    diseases: ['guide.rhipicephalus.diseases.list'],
    habitat: ['guide.rhipicephalus.habitat.range'],
    prevention: ['guide.prevention.home', 'guide.prevention.bareHands'],
    sources: [SOURCES.tickRanges, SOURCES.brownDogTick],
  },
};

export const hasEntry = (name: string): name is Genus => Object.keys(ENTRIES).includes(name);
