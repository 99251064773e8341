/** Replaces each import from @mdi/js with its path, so only the icons in use reach the bundle. */
function inlineIcons({ types }) {
  const icons = require('@mdi/js');
  function inline(declaration) {
    for (const { imported, local } of declaration.node.specifiers) {
      const path = icons[imported.name];
      if (!path) throw declaration.buildCodeFrameError(`There is no icon ${imported.name}.`);
      for (const use of declaration.scope.getBinding(local.name).referencePaths) {
        use.replaceWith(types.stringLiteral(path));
      }
    }
    declaration.remove();
  }
  return {
    visitor: {
      Program(program) {
        for (const statement of program.get('body')) {
          if (statement.node.source?.value === '@mdi/js') inline(statement);
        }
      },
    },
  };
}

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [inlineIcons, ...(api.env('test') ? ['dynamic-import-node'] : [])],
});
