html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context measures this element, so its padding simulates the insets. */
body > div[style*='safe-area-inset'] {
  padding: 20px 0 0 !important;
}

@media (min-height: 700px) {
  body > div[style*='safe-area-inset'] {
    padding: 47px 0 24px !important;
  }
}
