import {hash} from 'node:crypto';
import type {Lender} from '../support/lender';
import {TestPhone} from '../support/TestPhone';

/** One seed's team with their phones, and a ledger of all that a phone said it had saved. */
export class World {
  applications = new Map();
  photos = new Map<string, Buffer>();
  /** Each visit's rightful agent. */
  visits = new Map<string, string>();
  notes = new Set<string>();
  /** Requests and replies that the network is holding back. */
  held: (() => Promise<unknown>)[] = [];
  people = [];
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
    for (const user of users) {
      world.people.push({user, phone: await TestPhone.signedIn(lender, user)});
    }
    return world;
  }

  get supervisor() {
    return this.people[0];
  }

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
