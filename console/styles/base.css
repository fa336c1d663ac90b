@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    var(--font-body) / 1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
}
h1 {
  font-size: var(--font-clock);
  line-height: 1.2;
  color: var(--brand);
}
h2 {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  font-size: var(--font-section);
  color: var(--brand);
}
strong {
  font-weight: 600;
}
a {
  color: var(--brand-light);
  font-weight: 600;
}
small {
  display: block;
  font-size: var(--font-secondary);
  font-weight: 400;
  color: var(--secondary-text);
}
:focus-visible {
  outline: 2px solid var(--brand-light);
  outline-offset: 2px;
}
main:focus-visible {
  outline: none;
}

.icon::before {
  content: attr(data-glyph);
  display: block;
  font: 400 1.25em / 1 Ionicons;
}
.muted {
  color: var(--secondary-text);
}
.prose {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.nowrap {
  white-space: nowrap;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem var(--space-gap);
}
.row.spread {
  justify-content: space-between;
}
.row.end {
  justify-content: flex-end;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(13rem, 40%)), 1fr));
  align-items: start;
  gap: 1rem var(--space-gutter);
}

.tone-good {
  color: var(--good-text);
  background: var(--good-tint);
}
.tone-warning {
  color: var(--warning-text);
  background: var(--warning-tint);
}
.tone-bad {
  color: var(--bad-text);
  background: var(--bad-tint);
}
.tone-info {
  color: var(--info-text);
  background: var(--info-tint);
}
.tone-neutral {
  color: var(--neutral-text);
  background: var(--neutral-tint);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
  }
}
