import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openPlannerApp } from '../planner/planner-app.js'

const LINK = 'https://files.test/a%20b.zip?url=1&key=2'

for (const [incomingText, expectedText] of [
    [LINK, LINK],
    [`Have a look: ${LINK}`, `Have a look: ${LINK}`],
    [`tributary://add?url=${encodeURIComponent(LINK)}`, LINK],
    [`TRIBUTARY://add?source=web&url=${encodeURIComponent(LINK)}&start=now`, LINK],
    [`tributary://add?url=${LINK}`, LINK],
    [`tributary://${LINK}`, LINK],
    ['tributary://add?url=100%', '100%'],
    ['tributary://add', ''],
]) {
    test(`"${incomingText}" only prefills Add Download`, async (t) => {
        const app = await openPlannerApp(t)

        app.phone.shareLink(incomingText)
        await app.advanceSeconds(1)

        assert.equal(app.background.takeVisit().text, expectedText)
        assert.equal(app.download.list().length, 0)
        assert.equal(app.server.stats.requests.length, 0)
    })
}

test('an incoming link is delivered once', async (t) => {
    const app = await openPlannerApp(t)
    app.phone.shareLink(LINK)

    app.background.takeVisit()

    assert.equal(app.background.takeVisit(), null)
})
