import { describeReport } from './reportModel.js';
import { renderCase } from './templates.js';

/** The shared page or the HTML report. `options` are those of `describeReport`. */
export const renderCasePage = (contents, options) => renderCase(describeReport(contents, options));
