import {createInterface} from 'node:readline';
import {userDetailsSchema} from '@vereda/domain/accounts/wire';
import {setPassword} from '../accounts/newPassword';
import {hashChosenPassword} from '../accounts/passwords';
import {findByEmail, hasAdministrator, lockRoster} from '../accounts/store';
import {createUser, reviseUser} from '../accounts/users';
import {audit} from '../platform/audit';
import {invalidRequest} from '../platform/http/refusals';
import {SetupError} from '../platform/settings';
import {withServices, type Command} from './command';

/** Twice from a terminal, which shows nothing of it, or once from a pipe. */
async function readPassword() {
  const {stdin: input, stderr} = process;
  const reader = createInterface({
    input,
    terminal: input.isTTY,
    historySize: 0,
  });
  const lines = reader[Symbol.asyncIterator]();
  async function ask(prompt: string): Promise<string> {
    stderr.write(prompt);
    const {done, value} = await lines.next();
    stderr.write('\n');
    if (done) {
      throw new SetupError('No password was given.');
    }
    return value;
  }
  try {
    const password = await ask('Password: ');
    if (input.isTTY && password !== (await ask('Once more: '))) {
      throw new SetupError('The two passwords differ.');
    }
    return password;
  } finally {
    reader.close();
  }
}

export const createAdmin: Command = {
  usage: 'EMAIL "FULL NAME"',
  summary:
    'Make an administrator, while there is none. It asks for the password',
  run: withServices(async ({write}, [email, name, ...rest]) => {
    if (!name || rest.length > 0) {
      throw new SetupError('Give an email, then the full name in quotes.');
    }
    const {data: details, error} = userDetailsSchema.safeParse({
      email,
      name,
      role: 'admin',
    });
    if (error) {
      throw invalidRequest(error);
    }
    const passwordHash = await hashChosenPassword(
      await readPassword(),
      details.email,
    );
    await write(async tx => {
      await lockRoster(tx);
      if (await hasAdministrator(tx)) {
        throw new SetupError(
          'There is an administrator already, who can invite others from the app.',
        );
      }
      const holder = await findByEmail(tx, details.email);
      if (holder) {
        await reviseUser(tx, null, holder.id, {...details, active: true});
        await setPassword(tx, holder, passwordHash);
      } else {
        const {id} = await createUser(tx, {...details, passwordHash});
        await audit(tx, null, 'userInvited', id);
      }
    });
    console.log(`${details.email} can now sign in as administrator.`);
  }),
};
