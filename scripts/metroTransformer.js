const expo = require('@expo/metro-config/babel-transformer');

/** If this declares the whole of React Native under one name, gives the way to declare one part of it instead. */
function partDeclarer({ node, parent }) {
  if (node.type === 'ImportNamespaceSpecifier' && /^react-native(-web)?$/.test(parent.source.value)) {
    return (name, local) => `import { ${name} as ${local} } from 'react-native';`;
  }
  const { id, init } = node;
  if (id?.type === 'Identifier' && init?.callee?.name === 'require' && init.arguments[0]?.value === 'react-native') {
    return (name, local) => `const { ${name}: ${local} } = require('react-native');`;
  }
  return null;
}

/**
 * Libraries are published with `const all = require('react-native')` and `all.View`, which bundles and runs the whole
 * of react-native-web. Written as `const { View } = …`, its own Babel plugin takes only the parts that are named.
 */
const nameTheImports = ({ types, template }) => ({
  visitor: {
    Program({ scope }) {
      for (const { path, constant, referencePaths } of Object.values(scope.bindings)) {
        const declare = constant && partDeclarer(path);
        const uses = referencePaths.map((reference) => reference.parentPath);
        if (!declare || !uses.every((use) => use.isMemberExpression({ computed: false }))) continue;

        const locals = new Map();
        for (const use of uses) {
          const { name } = use.node.property;
          if (!locals.has(name) && name in require('react-native-web')) locals.set(name, scope.generateUid(name));
          use.replaceWith(types.identifier(locals.get(name) ?? 'undefined'));
        }
        path.parentPath.insertBefore([...locals].map((part) => template.statement.ast(declare(...part))));
        (path.container.length > 1 ? path : path.parentPath).remove();
      }
    },
  },
});

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform(file.options.platform === 'web' ? { ...file, plugins: [...file.plugins, nameTheImports] } : file),
};
