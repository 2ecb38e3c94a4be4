// A Babel plugin that turns `import { mdiPlus } from '@mdi/js'` into a constant, because Metro would ship all 7,000 icons.
const icons = require('@mdi/js');

module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const constants = path.node.specifiers.map(({ imported, local }) => {
        if (!icons[imported?.name]) throw path.buildCodeFrameError(`@mdi/js has no icon named ${(imported ?? local).name}.`);
        return types.variableDeclarator(types.identifier(local.name), types.stringLiteral(icons[imported.name]));
      });
      constants.forEach(({ id }) => path.scope.removeBinding(id.name));
      const [declaration] = path.replaceWith(types.variableDeclaration('const', constants));
      path.scope.registerDeclaration(declaration);
    },
  },
});
