/* On a phone, lineHeight is exact. A browser makes a line taller when it mixes fonts with different baselines. */
[data-testid='ruled-text'] span {
  line-height: 0 !important;
}
