// W. J. Cody, "Rational Chebyshev approximations for the error function", Mathematics of Computation 23 (1969).
// The polynomials are written out because loops over coefficients are slow without a JIT.
const { abs, exp, sqrt, PI, SQRT1_2 } = Math
const INVERSE_ROOT_PI = 1 / sqrt(PI)

/** exp(x²)·erfc(x), which keeps its precision far into the tail. */
export function scaledErfc(x) {
  if (x < -0.46875) return 2 * exp(x * x) - scaledErfc(-x)
  if (x <= 0.46875) {
    const z = x * x
    // prettier-ignore
    const erf = x *
      ((((0.18577770618460315 * z + 3.1611237438705655) * z + 113.86415415105016) * z + 377.485237685302) * z + 3209.3775891384694) /
      ((((z + 23.601290952344122) * z + 244.02463793444417) * z + 1282.6165260773723) * z + 2844.236833439171)
    return exp(z) * (1 - erf)
  }
  if (x <= 4) {
    // prettier-ignore
    return (
      ((((((((2.1531153547440383e-8 * x + 0.5641884969886701) * x + 8.883149794388377) * x + 66.11919063714163) * x +
        298.6351381974001) * x + 881.952221241769) * x + 1712.0476126340707) * x + 2051.0783778260716) * x + 1230.3393547979972) /
      ((((((((x + 15.744926110709835) * x + 117.6939508913125) * x + 537.1811018620099) * x + 1621.3895745666903) * x +
        3290.7992357334597) * x + 4362.619090143247) * x + 3439.3676741437216) * x + 1230.3393548037495)
    )
  }
  const z = 1 / (x * x)
  // prettier-ignore
  const correction = z *
    (((((0.016315387137302097 * z + 0.30532663496123236) * z + 0.36034489994980445) * z + 0.12578172611122926) * z + 0.016083785148742275) * z + 0.0006587491615298378) /
    (((((z + 2.568520192289822) * z + 1.8729528499234604) * z + 0.5279051029514285) * z + 0.06051834131244132) * z + 0.0023352049762686918)
  return (INVERSE_ROOT_PI - correction) / x
}

/** A caller that already has exp(−x²/2) can pass it as `bell`. */
export function normalCdf(x, bell = exp(-0.5 * x * x)) {
  const tail = 0.5 * bell * scaledErfc(abs(x) * SQRT1_2)
  return x < 0 ? tail : 1 - tail
}
