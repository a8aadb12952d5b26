@tailwind base;
@tailwind components;
@tailwind utilities;

/* A phone breaks a word that is wider than its box. A browser would let it stick out. */
:where([dir="auto"]) {
  min-width: 0;
  max-width: 100%;
}
