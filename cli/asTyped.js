import path from 'node:path';

const NAME = 'theme-park-guide';

function launcher() {
  const file = process.argv[1];
  if (path.basename(file) !== NAME) return `node ${path.relative('', file)}`;
  return process.env.npm_command === 'exec' ? `npx ${NAME}` : NAME;
}

/** A command line that starts with this program's name, in the form that the user is running it. */
export function asTyped(line) {
  const script = process.env.npm_lifecycle_event;
  const expansion = process.env.npm_lifecycle_script;
  const typed = line.replace(NAME, launcher);
  return expansion && typed.startsWith(`${expansion} `)
    ? typed.replace(expansion, `npm run ${script} --`)
    : typed;
}
