import { createProvisionProgram } from './provisionProgram.js';
import { runCommand } from './runCommand.js';

await runCommand(() => createProvisionProgram(console.log).parseAsync());
