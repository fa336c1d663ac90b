import { plural } from '@/domain/common/format';
import { yearOf } from '@/domain/requests/leave';
import { balanceIn, isUnpaid, type LeaveBalance, type LeaveType } from '@/domain/requests/leaveTypes';
import type { Me } from '@/domain/people/people';
import type { IsoDate } from '@/domain/common/time';
import type { Context } from '../../context';
import { sharedRead } from '../../database/sharedRead';
import type { Db } from '../../database/store';
import type { LeaveBalanceRow } from '../../database/tables/requests';
import { invalid } from '../../errors';
import { lockEmployee } from '../clock/ledger';
import type { Workplace } from '../company/companies';
import { findEmployee } from '../people/directory';
import { findLeaveType, listLeaveTypes } from './leaveTypes';
import type { Actor } from '../auth/sessions';

type Leave = Pick<Me, 'leaveTypes' | 'balances'>;
type BalanceKey = Pick<LeaveBalance, 'employeeId' | 'leaveTypeId' | 'year'>;

const balancesOf = sharedRead()('employeeId', (db, { keys }) =>
  db.selectFrom('leaveBalances').selectAll().where('employeeId', 'in', keys),
);

/** The balances on record for these types. Days that were granted stay covered when HR lowers a type's days. */
export async function recordedBalances(db: Db, employeeId: string, types: LeaveType[]): Promise<LeaveBalance[]> {
  const rows = types.length === 0 ? [] : await balancesOf(db, { keys: [employeeId] });
  return types.flatMap((type) =>
    rows
      .filter((row) => row.leaveTypeId === type.id)
      .map(({ granted, ...row }) => {
        const covered = Math.min(granted ?? row.used, row.used);
        return { ...row, entitled: isUnpaid(type) ? 0 : Math.max(row.entitled ?? type.annualDays, covered) };
      }),
  );
}

/** Any change to a leave type is a change to the company, and so makes a new `Workplace`. */
const typesInUse = new WeakMap<Workplace, LeaveType[]>();

/** The types in use, with one balance each for `year`, and then whatever other years have on record. */
export async function leaveIn(db: Db, workplace: Workplace, employeeId: string, year: number): Promise<Leave> {
  const leaveTypes =
    typesInUse.get(workplace) ?? (await listLeaveTypes(db, workplace.company.id)).filter((type) => !type.archived);
  typesInUse.set(workplace, leaveTypes);
  const recorded = await recordedBalances(db, employeeId, leaveTypes);
  const ofYear = leaveTypes.map((type) => ({
    employeeId,
    leaveTypeId: type.id,
    year,
    ...balanceIn(year, type, recorded),
  }));
  return { leaveTypes, balances: [...ofYear, ...recorded.filter((balance) => balance.year !== year)] };
}

export function leaveOf(db: Db, actor: Actor, today: IsoDate): Promise<Leave> {
  return leaveIn(db, actor.workplace, actor.id, yearOf(today));
}

/** The caller holds the employee's lock. */
export async function changeBalance(
  tx: Db,
  key: BalanceKey,
  change: (row: LeaveBalanceRow) => Partial<Pick<LeaveBalanceRow, 'entitled' | 'used' | 'granted'>>,
): Promise<LeaveBalanceRow> {
  const stored = await tx
    .selectFrom('leaveBalances')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  const before = stored ?? { ...key, entitled: null, used: 0, granted: null };
  const row = { ...before, ...change(before) };
  if (stored)
    await tx
      .updateTable('leaveBalances')
      .set(row)
      .where((eb) => eb.and(key))
      .execute();
  else await tx.insertInto('leaveBalances').values(row).execute();
  return row;
}

export function setEntitlement(
  { store }: Context,
  companyId: string,
  { entitled, ...key }: Omit<LeaveBalance, 'used'>,
): Promise<LeaveBalance> {
  return store.write(async (tx) => {
    await lockEmployee(tx, (await findEmployee(tx, companyId, key.employeeId)).id);
    const type = await findLeaveType(tx, companyId, key.leaveTypeId);
    if (!type) throw invalid({ leaveTypeId: 'This is not a leave type of the company.' });
    if (isUnpaid(type)) throw invalid({ entitled: `${type.name} is unpaid and has no limit.` });
    const { granted, ...row } = await changeBalance(tx, key, ({ used }) => {
      if (entitled < used) throw invalid({ entitled: `This is less than the ${plural(used, 'day')} already used.` });
      return { entitled };
    });
    return { ...row, entitled };
  });
}
