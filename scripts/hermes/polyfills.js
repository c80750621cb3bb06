// The phone's Hermes has these functions and the 2022 VM does not. Metro does not transform this file.

// htmlparser2 encodes a few ASCII strings at import time.
globalThis.TextEncoder = function () {};
TextEncoder.prototype.encode = function (text) {
  return Uint8Array.from(text.split(''), (character) => character.charCodeAt(0));
};

Object.defineProperty(Array.prototype, 'at', {
  value: function (index) {
    return this[index < 0 ? this.length + index : index];
  },
});

// zod calls it only to see whether it throws. The phone's is native, so a JavaScript decoder would distort the times.
globalThis.atob = function () {};
