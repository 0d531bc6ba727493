/**
 * The styles of text that can wrap, keyed by CSS class. Sizes are in px.
 * charactersPerLine is the column width divided by 0.58 em, or 0.62 em in bold.
 */
export const TEXT_STYLES = {
  ownerName: { fontSize: 16, lineHeight: 20, charactersPerLine: 68 },
  ownerContact: { fontSize: 12, lineHeight: 16, charactersPerLine: 97 },
  fieldValue: { fontSize: 12, lineHeight: 16, charactersPerLine: 43 },
  calloutText: { fontSize: 12, lineHeight: 17, charactersPerLine: 93 },
  stateText: { fontSize: 12, lineHeight: 16, charactersPerLine: 97 },
  entryDetail: { fontSize: 12, lineHeight: 17, charactersPerLine: 92 },
  entryText: { fontSize: 13, lineHeight: 18, charactersPerLine: 85 },
  assetName: { fontSize: 12, lineHeight: 15, charactersPerLine: 43 },
  assetDetail: { fontSize: 10, lineHeight: 12, charactersPerLine: 51 },
  photoCaption: { fontSize: 12, lineHeight: 16, charactersPerLine: 47 },
  footerText: { fontSize: 10, lineHeight: 13, charactersPerLine: 117 },
};
