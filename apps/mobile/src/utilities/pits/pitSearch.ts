import { matchesSearch } from "@/utilities/text";

import type { PitTeam } from "./pitTeams";

const QUERY_PREFIX = /^(pit|team|frc)\s+|^#/;

/** "Pit A2 " becomes "a2". */
function normalizeQuery(query: string): string {
  return query.trim().toLowerCase().replace(QUERY_PREFIX, "");
}

function getIdentifiers(team: PitTeam): string[] {
  return [String(team.number), team.pitAddress?.toLowerCase() ?? ""];
}

function getRank(team: PitTeam, term: string): number {
  const identifiers = getIdentifiers(team);
  if (identifiers.includes(term)) return 0;
  return identifiers.some((identifier) => identifier.startsWith(term)) ? 1 : 2;
}

/** Matches number, name and pit address. An exact number or address comes first, then the prefixes. */
export function searchTeams(teams: PitTeam[], query: string): PitTeam[] {
  const term = normalizeQuery(query);
  if (term === "") return teams;
  return teams
    .filter((team) => matchesSearch([team.number, team.pitAddress, team.name].join(" "), term))
    .sort((first, second) => getRank(first, term) - getRank(second, term));
}

/** The team whose whole number or address is `query`, provided that no other team matches. */
export function findUnambiguousTeam(teams: PitTeam[], query: string): PitTeam | undefined {
  const term = normalizeQuery(query);
  const [team, ...otherTeams] = searchTeams(teams, query);
  return term !== "" && team && otherTeams.length === 0 && getRank(team, term) === 0 ? team : undefined;
}
