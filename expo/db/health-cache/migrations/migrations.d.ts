import type { DatabaseOptions } from '../../database';

declare const migrations: DatabaseOptions['migrations'];
export default migrations;
