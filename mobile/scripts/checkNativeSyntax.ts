/** Parses every Swift and Kotlin file. This finds syntax errors only: it compiles nothing. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Language, type Node, Parser } from 'web-tree-sitter';

import { PROJECT_ROOT } from './runExpo';

const SOURCE_DIRECTORIES = ['modules', 'targets'];
const GRAMMARS = { '.swift': 'swift', '.kt': 'kotlin' };

function listSourceFiles(extension: string): string[] {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith(extension))
      .map((file) => path.join(directory, file)),
  );
}

function findErrorNode(node: Node): Node {
  const child = node.children.find((candidate) => candidate?.hasError);
  return child ? findErrorNode(child) : node;
}

async function checkSyntax(): Promise<void> {
  await Parser.init();
  for (const [extension, grammar] of Object.entries(GRAMMARS)) {
    const grammarFile = require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`);
    const parser = new Parser().setLanguage(await Language.load(grammarFile));
    for (const file of listSourceFiles(extension)) {
      const root = parser.parse(readFileSync(path.join(PROJECT_ROOT, file), 'utf8'))?.rootNode;
      if (root && !root.hasError) {
        console.log(`ok ${file}`);
      } else {
        const line = root ? findErrorNode(root).startPosition.row + 1 : 1;
        console.error(`${file}:${line}: ${grammar} syntax error`);
        process.exitCode = 1;
      }
    }
  }
}

void checkSyntax();
