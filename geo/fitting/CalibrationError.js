/**
 * @typedef {'too_few_points' | 'too_many_points' | 'non_finite_value' | 'value_out_of_range'
 *   | 'conflicting_points' | 'coincident_points' | 'collinear_points' | 'singular_fit'
 *   | 'unsupported_solution'
 * } CalibrationErrorCode
 */

export class CalibrationError extends Error {
  /**
   * @param {CalibrationErrorCode} code
   * @param {string} message
   * @param {number[]} [pointIndexes] Input indexes of the control points that cause the error.
   */
  constructor(code, message, pointIndexes = []) {
    super(message);
    this.name = 'CalibrationError';
    this.code = code;
    this.pointIndexes = pointIndexes;
  }
}
