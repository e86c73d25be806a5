import { THREADS } from '../../../src/constant.js'

/** Sequences of interactions that several tests share. */
export function createUserFlows(page, pageActions) {
    const { press, pressRow, longPressRow, pressInPicker, openTab, fillField, getByRole, expectScreen, expectText } =
        pageActions
    let hasDefaultDirectory = false

    /** The first download also asks for the default output directory. */
    async function submitDownload(buttonName = 'Download') {
        await press(buttonName)
        if (!hasDefaultDirectory) {
            await press('Choose folder')
            await pressInPicker('Download/Tributary')
            hasDefaultDirectory = true
        }
        await expectScreen('Downloads')
    }

    async function openAddDownload(url) {
        await openTab('Downloads')
        await press('Add download')
        await fillField('Link', url)
    }

    /** Opens the sheet behind `rowText`, fills its fields by label and saves it. */
    async function fillSheet(rowText, valuesByLabel) {
        await pressRow(rowText)
        for (const [label, value] of Object.entries(valuesByLabel)) {
            await fillField(label, value)
        }
        await press('Save')
    }

    async function createPlannerItem(tabName, buttonName, name) {
        await openTab('Planner')
        await openTab(tabName)
        await press(buttonName)
        await fillField('Name', name)
        await press('Save')
    }

    async function enterPin(pin, buttonName) {
        for (const digit of pin) {
            await press(digit)
        }
        await press(buttonName)
    }

    return {
        submitDownload,
        openAddDownload,
        fillSheet,
        enterPin,
        enterExpectedHash: (hash) => fillSheet('Expected hash', { 'MD5, SHA-1 or SHA-256': hash }),
        createQueue: (name) => createPlannerItem('Queues', 'New queue', name),
        createLabel: (name) => createPlannerItem('Labels', 'New label', name),

        async addDownload(url, fillOptions) {
            await openAddDownload(url)
            await fillOptions?.()
            await submitDownload()
        },

        async findLinks(text) {
            await openTab('Downloads')
            await press('More')
            await press('Add many links')
            await fillField('Text with links', text)
            await press('Find links')
        },

        async selectMaxThreads() {
            for (let threadCount = THREADS.initial; threadCount < THREADS.max; threadCount++) {
                await press('Increase Threads')
            }
        },

        async selectOption(rowText, optionName) {
            await pressRow(rowText)
            await press(optionName, 'radio')
        },

        async openTask(tabName, fileName) {
            await openTab(tabName)
            await pressRow(fileName)
        },

        async visitUrl(url) {
            await openTab('Browser')
            await getByRole('textbox', 'Address').click()
            await fillField('Address', url)
            await page.keyboard.press('Enter')
        },

        async openPartsInFileJoiner(firstPartName) {
            await openTab('Tools')
            await pressRow('File Joiner')
            await press('From files')
            await pressInPicker(firstPartName)
            await press('Choose folder')
            await pressInPicker('Documents')
        },

        async moveToNewPrivateBox(fileName, pin) {
            await longPressRow(fileName)
            await press('Move to Private Box')
            await press('Choose a PIN')
            await enterPin(pin, 'Continue')
            await enterPin(pin, 'Save PIN')
            await expectText('Moved to the Private Box')
        },
    }
}
