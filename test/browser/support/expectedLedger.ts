/** An independent model of the school year's fees, in cents. It deliberately imports nothing from rules/. */

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const LAST_DAY = '2027-08-31';

export function formatDollars(cents) {
  return (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
}

export class ExpectedAccount {
  lessons = [];
  receivedByMonth = {};
  monthsOff = [];
  feeChanges = [];

  constructor({ name, isHourly, cents, billingDay }) {
    Object.assign(this, { name, isHourly, billingDay });
    this.setFee('2026-09', cents);
  }

  setFee(fromMonth, cents) {
    this.feeChanges.push({ fromMonth, cents });
  }

  setSlot(fromDay, { weekday, duration }) {
    this.lessons = this.lessons.filter((lesson) => lesson.day < fromDay);
    for (const date = new Date(fromDay); date <= new Date(LAST_DAY); date.setUTCDate(date.getUTCDate() + 1)) {
      if (WEEKDAYS[date.getUTCDay()] === weekday)
        this.addLesson(date.toISOString().slice(0, 10), Number(duration));
    }
  }

  addLesson(day, minutes) {
    this.lessons.push({ day, minutes });
  }

  removeLesson(day) {
    this.lessons = this.lessons.filter((lesson) => lesson.day !== day);
  }

  addPayment(month, cents) {
    this.receivedByMonth[month] = (this.receivedByMonth[month] ?? 0) + cents;
  }

  /** Returns the fee of `month`. An hourly fee counts the lessons before `endDay`. */
  getFee(month, endDay) {
    if (this.monthsOff.includes(month)) return 0;
    const { cents } = this.feeChanges.findLast((change) => change.fromMonth <= month);
    if (!this.isHourly) return cents;
    const lessons = this.lessons.filter(({ day }) => day.startsWith(month) && day < endDay);
    return Math.round((cents * lessons.reduce((sum, lesson) => sum + lesson.minutes, 0)) / 60);
  }

  /** Assumes that every lesson before `today` has been marked. */
  getFigures(month, today) {
    const received = this.receivedByMonth[month] ?? 0;
    const fullFee = this.getFee(month, '9999');
    const isOverdue = today > `${month}-${this.isHourly ? '31' : this.billingDay}`;
    const outstanding = isOverdue ? Math.max(0, this.getFee(month, today) - received) : 0;
    return {
      Received: received,
      Scheduled: Math.max(0, fullFee - received) - outstanding,
      Outstanding: outstanding,
      Credit: Math.max(0, received - fullFee),
    };
  }
}

/** Returns the text that the Ledger's summary should start with. */
export function getExpectedTotals(accounts, month, today) {
  return ['Received', 'Scheduled', 'Outstanding', 'Credit']
    .map((label) => [
      label,
      accounts.reduce((sum, account) => sum + account.getFigures(month, today)[label], 0),
    ])
    .filter(([label, cents]) => label !== 'Credit' || cents > 0)
    .map(([label, cents]) => label + formatDollars(cents))
    .join('');
}
