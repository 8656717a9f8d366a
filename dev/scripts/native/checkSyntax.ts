import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  readText,
} from './project';

/** The parser marks unexpected text as ERROR, and inserts an empty node for a missing token. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node];
  }
  return node.children().flatMap(findErrorNodes);
}

function checkFile(language: string, filePath: string): string[] {
  return findErrorNodes(parse(language, readText(filePath)).root()).map(
    node => `${filePath}:${node.range().start.line + 1}: syntax error`,
  );
}

/** Parses our Swift and Kotlin files. It does not check types. */
export function checkSyntax(): string[] {
  registerDynamicLanguage({ kotlin, swift });
  return [
    ...listFiles(IOS_SOURCE_DIRECTORY, /\.swift$/).flatMap(filePath =>
      checkFile('swift', filePath),
    ),
    ...listFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/).flatMap(filePath =>
      checkFile('kotlin', filePath),
    ),
  ];
}
