@font-face {
  font-family: FontAwesome;
  src: url('@react-native-vector-icons/fontawesome/fonts/FontAwesome.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

body {
  background: #f3f4f6;
  color: #111827;
  font-family: Inter, system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

.switched-off {
  margin: auto;
  padding: 24px;
  text-align: center;

  a {
    color: #1d4ed8;
    font-weight: 600;
  }
}
