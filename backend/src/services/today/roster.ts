import { LRUCache } from 'lru-cache';
import { foldedWords } from '@/domain/common/search';
import type { Calendar } from '@/domain/schedule/schedule';
import type { TeamMember } from '@/domain/team/team';
import { employedSpans, type DateSpan } from '@/domain/timesheet/employment';
import type { TeamToday } from '@/domain/today/today';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import { letArrivalsIn } from '../../giveWay';
import type { Actor } from '../auth/sessions';
import { inTurns } from '../common/turns';
import type { Workplace } from '../company/companies';
import { EMPLOYMENT_COLUMNS, employmentOf } from '../people/columns';
import { byName } from '../people/everyone';
import { calendarOf } from '../schedule/calendars';
import { inTeam, requireScope } from '../team/team';

export interface RosterFilter {
  scope?: 'company';
  locationId?: string;
  department?: string;
  search?: string;
}

export interface Listed {
  employee: TeamMember;
  calendar: Calendar;
  searchText: string;
  active: boolean;
  employed: DateSpan[];
  locationIds: string[];
}

export interface Roster {
  /** By name. Those who have left are among them. */
  people: Listed[];
  /** Where each is among `people`, by id. */
  places: Map<string, number>;
  /** How many active people each has. */
  departments: Map<string, number>;
  locationIds: Map<string, number>;
}

const selectPeople = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .selectFrom('employees')
    .select(['id', 'fullName', 'employeeNo', 'department', 'searchText', 'status', ...EMPLOYMENT_COLUMNS])
    .leftJoin('employeeLocations', 'employeeId', 'id')
    .select('locationId')
    .where('id', 'in', ids),
);

const countIn = (counts: Map<string, number>, key: string): unknown => counts.set(key, (counts.get(key) ?? 0) + 1);

async function loadRoster(db: Db, workplace: Workplace, team: ReturnType<typeof inTeam>): Promise<Roster> {
  const people = new Map<string, Listed>();
  const [departments, locationIds] = [new Map<string, number>(), new Map<string, number>()];
  async function add(batch: { id: string }[]): Promise<void> {
    for (const row of await selectPeople(db, { ids: batch.map(({ id }) => id) })) {
      const { id, fullName, employeeNo, department, searchText, locationId } = row;
      const person = people.get(id) ?? {
        employee: { id, fullName, employeeNo, department },
        calendar: calendarOf(workplace, id),
        searchText,
        active: row.status === 'active',
        employed: employedSpans(employmentOf(row)),
        locationIds: [],
      };
      people.set(id, person);
      if (locationId) person.locationIds = person.locationIds.concat(locationId);
      if (person.active && locationId) countIn(locationIds, locationId);
      if (person.active && department) countIn(departments, department);
    }
  }
  // Today is watched during the rush, so it does not wait for a quiet moment as an export does.
  await inTurns(await db.selectFrom('employees').select('id').where(team).execute(), add, letArrivalsIn);
  const sorted = [...people.values()].sort(byName);
  const places = new Map(sorted.map(({ employee }, place) => [employee.id, place]));
  return { people: sorted, places, departments, locationIds };
}

/** By company. Each change to the staff makes a new workplace, so a list is never out of date. */
const companyRosters = new LRUCache<string, { workplace: Workplace; roster: Promise<Roster> }>({ max: 100 });

/** The actor's team, or the whole company. HR asks for that every few seconds, so it is kept. */
export function rosterOf(db: Db, actor: Actor, { scope }: RosterFilter): Promise<Roster> {
  const { workplace, company } = actor;
  if (!scope) return loadRoster(db, workplace, inTeam(actor, {}));
  requireScope(actor, scope);
  const kept = companyRosters.get(company.id);
  if (kept?.workplace === workplace) return kept.roster;
  const roster = loadRoster(db, workplace, (eb) => eb('companyId', '=', company.id));
  companyRosters.set(company.id, { workplace, roster });
  roster.catch(() => companyRosters.delete(company.id));
  return roster;
}

/** The filters that lead to someone other than the actor. */
export function filtersOf(roster: Roster, actor: Actor): Pick<TeamToday, 'departments' | 'locations'> {
  const own = roster.people[roster.places.get(actor.id) ?? roster.people.length];
  const departments = [...roster.departments].filter(
    ([name, people]) => people > Number(name === own?.employee.department),
  );
  const sites = actor.workplace.sites.filter(
    ({ id }) => (roster.locationIds.get(id) ?? 0) > Number(!!own?.locationIds.includes(id)),
  );
  return {
    departments: departments.map(([name]) => name).sort(),
    locations: sites.map(({ id, name }) => ({ id, name })),
  };
}

/** A company's roster serves all of its administrators, so it holds the actor too. */
export function matcherOf(
  actor: Actor,
  { locationId, department, search = '' }: RosterFilter,
): (person: Listed) => boolean {
  const words = foldedWords(search);
  return (person) =>
    person.employee.id !== actor.id &&
    (!locationId || person.locationIds.includes(locationId)) &&
    (!department || person.employee.department === department) &&
    words.every((word) => person.searchText.includes(word));
}
