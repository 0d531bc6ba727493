body {
  background: light-dark(#dde3ef, #060a14);
}

.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 64px);
  height: 100%;
  padding: 0 16px;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0c0f16;
  border-radius: 56px;
  background: light-dark(#f2f6ff, #0b1220);
  box-shadow:
    0 0 0 2px #4a5263,
    0 24px 60px rgb(15 23 42 / 35%);
}
