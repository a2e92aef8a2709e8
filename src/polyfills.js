// Each entry point imports this first. Metro defers every other import until its
// first use, so a module that needs a polyfill could otherwise run before it.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
