import { text } from 'node:stream/consumers';
import askPassword from '@inquirer/password';
import { program } from 'commander';
import { createAccount } from './account/create-account';
import { setPasswordOfEmail } from './auth/set-password';
import { createAgent, removeAgent } from './back-office/agents';
import { rereadMail } from './mail/reread';
import { exitWith, productionServices } from './production';
import type { Services } from './services';

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) return askPassword({ message: 'Password:' });
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

/** Runs a command with the real services, and prints what it returns. */
function command<Options>(run: (services: Services, options: Options) => Promise<string>) {
  return async (options: Options): Promise<void> => {
    const services = await productionServices();
    console.log(await run(services, options));
    await services.database.close();
  };
}

program.name('npm run admin --');

program
  .command('create-account')
  .description('Create a host’s account. The password comes from a prompt, or from standard input.')
  .requiredOption('--email <address>')
  .requiredOption('--currency <code>', 'such as USD')
  .requiredOption('--timezone <name>', 'such as America/Phoenix')
  .option('--unit <unit>', 'km or mi (default: mi for USD and GBP, else km)')
  .action(
    command(async (services, options: { email: string; currency: string; timezone: string; unit?: string }) => {
      const account = await createAccount(services, { ...options, password: await readPassword() });
      return `Created ${account.email} with id ${account.id}`;
    }),
  );

program
  .command('set-password')
  .description('Set a host’s password and end their sessions.')
  .requiredOption('--email <address>')
  .action(
    command(async (services, { email }: { email: string }) => {
      await setPasswordOfEmail(services, email, await readPassword());
      return `Changed the password of ${email}`;
    }),
  );

program
  .command('create-agent')
  .description('Create a support agent, who signs in at /support. The password is read as for create-account.')
  .requiredOption('--email <address>')
  .option('--name <name>', 'what hosts see above the agent’s replies', 'Support')
  .action(
    command(async (services, options: { email: string; name: string }) => {
      const agent = await createAgent(services, { ...options, password: await readPassword() });
      return `Created the agent ${agent.email}`;
    }),
  );

program
  .command('remove-agent')
  .description('Remove a support agent, and end their sessions.')
  .requiredOption('--email <address>')
  .action(
    command(async (services, { email }: { email: string }) => {
      await removeAgent(services, email);
      return `Removed the agent ${email}`;
    }),
  );

program
  .command('reread-mail')
  .description('Read stored mail again, after a reader has improved. Nothing is counted twice.')
  .option('--email <address>', 'only this host’s mail')
  .action(
    command(async (services, { email }: { email?: string }) => {
      const { read, waiting } = await rereadMail(services, email);
      return `Mails read: ${read}. Still under Needs review: ${waiting}.`;
    }),
  );

await program.parseAsync().catch(exitWith);
