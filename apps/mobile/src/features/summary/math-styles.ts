const STRIKE = 'linear-gradient(var(--way), #0000 47%, currentColor 48% 52%, #0000 53%)';

/**
 * Formulas arrive as MathML: the teacher's own, or Temml's (the `tml-` classes).
 * Chromium, and so Android, has only MathML Core, so styles stand in for the rest.
 */
export const mathStyles = `
.formula { display: inline-block; max-width: 100%; }
.formula.long { overflow: auto hidden; vertical-align: middle; padding: 0.2em 0.1em; }
.formula.display { display: block; overflow: auto hidden; margin: 0.6em 0; padding: 0.2em 0; }
math {
  font-family: 'STIX Two Math', math;
  font-size: 1.125em;
  overflow-wrap: normal;
}
.display > math { width: max-content; margin: 0 auto; }
.tml-left, mtd[columnalign=left] { text-align: left; text-align: -webkit-left; }
.tml-right, mtd[columnalign=right] { text-align: right; text-align: -webkit-right; }
.tml-jot > mtr > mtd { padding-block: 0.7ex; }
.tml-tag { padding-left: 1.5em; }
.tml-prime { font-feature-settings: 'ssty'; }
.tml-vec { transform: scale(0.75); }
.tml-sml-pad, .tml-med-pad, .tml-lrg-pad { padding-left: 0.1em; }
[mathvariant=bold], [mathvariant=bold-italic] { font-weight: bold; }
@supports (-webkit-backdrop-filter: none) {
  [class*=wbk-][class*=acc] { transform: translateY(0.43em); }
}
@supports not (-webkit-backdrop-filter: none) {
  menclose[notation~=top] { border-top: 0.065em solid; padding-top: 0.1em; }
  menclose[notation~=bottom] { border-bottom: 0.065em solid; padding-bottom: 0.1em; }
  menclose[notation*=box] { border: 0.065em solid; padding: 0.2em; }
  menclose[notation*=strike] { --way: to bottom; background: ${STRIKE}; }
  menclose[notation*=updiagonal] { --way: to bottom right; }
  menclose[notation*=downdiagonal] { --way: to top right; }
}`;
