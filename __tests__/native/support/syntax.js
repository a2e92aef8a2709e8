import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {XMLValidator} from 'fast-xml-parser';
import {readPlist} from './xcode_project';

registerDynamicLanguage({kotlin, swift});

function isValidNode(node) {
  if (node.kind() === 'ERROR') {
    return false;
  }
  // The parser recovers from a missing token by inserting a zero-width leaf.
  return node.isLeaf()
    ? node.text() !== ''
    : node.children().every(isValidNode);
}

export function isValidSwift(files, filePath) {
  return isValidNode(parse('swift', files.readText(filePath)).root());
}

export function isValidKotlin(files, filePath) {
  return isValidNode(parse('kotlin', files.readText(filePath)).root());
}

export function isValidXml(files, filePath) {
  return XMLValidator.validate(files.readText(filePath)) === true;
}

export function isValidPlist(files, filePath) {
  try {
    return isValidXml(files, filePath) && Boolean(readPlist(files, filePath));
  } catch {
    return false;
  }
}

export function isValidStringsFile(files, filePath) {
  return /^("\w+" = "([^"\\\n]|\\.)+";\s*)+$/.test(files.readText(filePath));
}
