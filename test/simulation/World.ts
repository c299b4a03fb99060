import {hash} from 'node:crypto';
import {nodeCiphers} from '../app/device/nodeCiphers';
import type {Lender} from '../support/lender';
import {TestPhone} from '../support/TestPhone';

/** Spends no time on Argon2, which no fault here bears on. */
async function aQuickPhone(lender: Lender, user) {
  const phone = new TestPhone(lender);
  phone.ciphers = {...nodeCiphers, argon2id: async secret => secret};
  await phone.launch();
  await phone.signIn(user);
  return phone;
}

/** One seed's team with their phones, and a ledger of all that a phone said it had saved. */
export class World {
  applications = new Map();
  photos = new Map<string, Buffer>();
  /** Each visit's rightful agent. */
  visits = new Map<string, string>();
  /** Visits that were confirmed, and those that ever changed hands. */
  confirmed = new Set<string>();
  moved = new Set<string>();
  notes = new Set<string>();
  /** Each applicant's phone number, as their creator last saved it. */
  numbers = new Map<string, string>();
  /** Whom each record is about, and who has been erased. */
  applicantOf = new Map<string, string>();
  erased = new Set<string>();
  /** Requests and replies that the network is holding back. */
  held: (() => Promise<unknown>)[] = [];
  people = [];
  /** An agent's second phone, which meets every fault but only follows the first. */
  spare;
  isStormy = true;
  lender: Lender;
  template;
  seed: number;
  private draws = 0;

  static async create(lender: Lender, template, seed: number) {
    const world = Object.assign(new World(), {lender, template, seed});
    const {id: teamId} = await lender.addTeam();
    const users = [];
    for (const role of ['supervisor', 'agent', 'agent']) {
      users.push(await lender.addUser(role, {teamId}));
    }
    [world.spare, ...world.people] = await Promise.all(
      [users[1], ...users].map(async user => ({
        user,
        phone: await aQuickPhone(lender, user),
      })),
    );
    return world;
  }

  get supervisor() {
    return this.people[0];
  }

  get holders() {
    return [...this.people, this.spare];
  }

  isErased = (id: string) => this.erased.has(this.applicantOf.get(id));

  get agents() {
    return this.people.slice(1);
  }

  below(limit: number) {
    this.draws += 1;
    return (
      hash('sha256', `${this.seed}/${this.draws}`, 'buffer').readUInt32BE() %
      limit
    );
  }

  pick(choices) {
    return choices[this.below(choices.length)];
  }

  /** Picks one function from pairs of a weight and a function. */
  pickWeighted(choices) {
    return this.pick(
      choices.flatMap(([weight, choice]) => Array(weight).fill(choice)),
    );
  }
}
