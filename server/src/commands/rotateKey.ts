import {connect, createPool} from '../platform/database/connect';
import {rotateMasterKey} from '../platform/sealing/rotation';
import {requireAllSealWith} from '../platform/sealing/runningKeys';
import {SetupError} from '../platform/settings';
import {withServices, type Command} from './command';

const rotate = withServices(services =>
  rotateMasterKey(services, count => console.log(`Keys moved: ${count}`)),
);

export const rotateKey: Command = {
  summary:
    'Move all that OTHER_MASTER_KEY seals to MASTER_KEY. It resumes if interrupted',
  async run(settings, ports, args) {
    const {databaseUrl, masterKey, otherMasterKey} = settings;
    if (!otherMasterKey || otherMasterKey.equals(masterKey)) {
      throw new SetupError(
        'Set MASTER_KEY to the new key, and OTHER_MASTER_KEY to the old one.',
      );
    }
    // Checked before the keyring opens, since from then on every server needs the new key.
    const db = connect(createPool(databaseUrl, 1, ports.log));
    await requireAllSealWith(db, masterKey).finally(() => db.destroy());

    await rotate(settings, ports, args);
    console.log('Done. The database no longer needs OTHER_MASTER_KEY.');
  },
};
