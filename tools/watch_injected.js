const {watchInjectedScripts} = require('./injected_build');

watchInjectedScripts();
