import { Language, type Node, Parser } from 'web-tree-sitter';

export type NativeLanguage = 'swift' | 'kotlin';

/** Returns a function that lists the 1-based line numbers of the syntax errors in a source text. */
export async function createSyntaxChecker(language: NativeLanguage): Promise<(source: string) => number[]> {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(await Language.load(require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`)));

  return (source) => {
    const tree = parser.parse(source);
    if (!tree) throw new Error(`The ${language} parser returned no tree.`);
    return listErrorLines(tree.rootNode);
  };
}

function listErrorLines(node: Node): number[] {
  if (!node.hasError) return [];
  const childErrorLines = node.children.flatMap((child) => (child ? listErrorLines(child) : []));
  return childErrorLines.length > 0 ? childErrorLines : [node.startPosition.row + 1];
}
