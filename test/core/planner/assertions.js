import assert from 'node:assert/strict'

/** Asserts that `submit` throws a form validation failure with `expectedCode` for `field`. */
export function assertFieldError(submit, field, expectedCode) {
    assert.throws(submit, (error) => {
        assert.equal(error.details[field]?.code, expectedCode)
        return true
    })
}
