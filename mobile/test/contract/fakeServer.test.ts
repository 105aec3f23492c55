import { describeSyncContract } from './describeSyncContract';
import { createFakeSyncServer } from '../fakes/fakeSyncServer';

describeSyncContract(createFakeSyncServer());
