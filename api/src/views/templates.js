import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { darkColors, lightColors } from '@teamcase/domain/palette';
import Handlebars from 'handlebars';

export const PRINT_SCRIPT = 'print()';

const read = (name) => readFileSync(new URL(name, import.meta.url), 'utf8');
const asVariables = (colors) => Object.entries(colors).reduce((rules, [name, value]) => `${rules}--${name}:${value};`, '');

const styles = `
:root { ${asVariables(lightColors)} }
@media screen and (prefers-color-scheme: dark) { :root { color-scheme: dark; ${asVariables(darkColors)} } }
${read('page.css')}
${read('evidence.css')}
${read('print.css')}`;

const handlebars = Handlebars.create();
// Indenting a partial would also indent the lines of what people typed.
const compile = (name) => handlebars.compile(read(`${name}.hbs`), { preventIndent: true });
for (const file of readdirSync(new URL('parts', import.meta.url))) {
  const name = path.basename(file, '.hbs');
  handlebars.registerPartial(name, compile(`parts/${name}`));
}

function template(name) {
  const render = compile(name);
  return (values) => render({ ...values, styles, printScript: PRINT_SCRIPT });
}

export const renderCase = template('case');
export const renderNotice = template('notice');
