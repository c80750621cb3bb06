// The phone's Hermes has these functions and the 2022 VM does not. Metro does not transform this file.

Object.assign(globalThis, {
  // htmlparser2 encodes a few ASCII strings at import time.
  TextEncoder: function () {
    this.encode = (text) => Uint8Array.from(text.split(''), (character) => character.charCodeAt(0));
  },
  // zod only checks whether it throws. The phone's is native, so a JavaScript decoder would distort the times.
  atob: function () {},
});

Object.defineProperty(Array.prototype, 'at', {
  value: function (index) {
    return this[index < 0 ? this.length + index : index];
  },
});
