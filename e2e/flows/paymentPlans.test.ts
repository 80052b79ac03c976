import { screen } from '@testing-library/react-native'

import {
  chooseOption,
  expectText,
  fillField,
  pressButton,
  pressSegment,
} from '@/__tests__/support/interactions'
import { addMember } from '@/services/generated/members'
import { createPaymentPlan, getPaymentPlan } from '@/services/generated/payment-plans'
import { recordPayment } from '@/services/generated/payments'
import { createPlanTemplate } from '@/services/generated/plan-templates'
import { createProperty } from '@/services/generated/properties'
import { createUnit } from '@/services/generated/units'
import { getToday } from '@/utils/dates'

import { authorizeAs, createOwner, launchApp } from '../support/accounts'
import { createDueInvoice } from '../support/billing'
import { joinAsMember } from '../support/members'

const createProject = async () => {
  const owner = await createOwner({ type: 'developer' })
  const property = await createProperty({ name: 'Tower B', kind: 'residential' }, authorizeAs(owner))
  const unit = await createUnit({ property: property.id, label: '1204' }, authorizeAs(owner))
  const buyer = await addMember({ display_name: 'Leila Haddad', role: 'unit_owner' }, authorizeAs(owner))
  return { owner, unit, buyer }
}

const createSale = async () => {
  const { owner, unit, buyer } = await createProject()
  const stages = ['10', '40', '50'].map((percent) => ({ name: `Stage of ${percent}`, percent }))
  const plan = await createPaymentPlan(
    { unit: unit.id, buyer_member: buyer.id, total_price: '300000', stages },
    authorizeAs(owner),
  )
  return { owner, plan }
}

it('refuses to save stages of 10/40/50 that were edited to total 90', async () => {
  const { owner, plan } = await createSale()
  await launchApp(owner, `payment-plans/${plan.id}`)

  await pressButton('Edit the plan')
  await fillField('Percent', '40')
  await expectText('Stages: 90% of 100%')
  await pressButton('Save')

  await expectText('The stages add up to 90%. They need to add up to 100%.')
  const { stages } = await getPaymentPlan(plan.id, authorizeAs(owner))
  expect(stages.map(({ percent }) => percent)).toEqual(['10', '40', '50'])
})

it('adds a stage to a plan whose first stage is paid and locked', async () => {
  const { owner, plan } = await createSale()
  await recordPayment(
    { unit: plan.unit, amount: '30000', date: getToday('UTC'), method: 'bank' },
    authorizeAs(owner),
  )
  await launchApp(owner, `payment-plans/${plan.id}`)

  await pressButton('Edit the plan')
  await expectText('A paid stage cannot be changed.')
  await fillField('Percent', '45')
  await pressButton('Add a stage')
  await fillField('Stage name', 'Snagging')
  await fillField('Percent', '5')
  await pressButton('Save')

  await expectText('Snagging · 5%')
})

it('shows the percentages of a template that is chosen while entering amounts', async () => {
  const { owner, plan } = await createSale()
  await createPlanTemplate({ name: 'Standard', payment_plan: plan.id }, authorizeAs(owner))
  await launchApp(owner, `payment-plans/new?unitId=${plan.unit}`)
  await pressSegment('Amount')

  await pressButton('Standard')

  await expectText('Stages: 100% of 100%')
})

it('sells a unit, and shows the buyer the plan under Dues', async () => {
  const { owner, unit, buyer } = await createProject()
  await launchApp(owner, `units/${unit.id}`)
  await pressButton('New sale')
  await chooseOption('Buyer', 'Leila Haddad')
  await fillField('Price', '300000')
  await pressButton('Create the plan')
  await expectText('Collected of €300,000')
  await screen.unmount()

  await launchApp(await joinAsMember(owner, buyer.id))
  await pressButton('Tower B 1204, 0% paid')

  await expectText('Structure · 40%')
})

it('says at handover which unpaid service charge passes to the buyer', async () => {
  const { owner, plan } = await createSale()
  await recordPayment(
    { unit: plan.unit, amount: '300000', date: getToday('UTC'), method: 'bank' },
    authorizeAs(owner),
  )
  await createDueInvoice(owner, plan.unit, { kind: 'service', amount: '150' })
  await launchApp(owner, `payment-plans/${plan.id}`)

  await pressButton('Hand over')

  await expectText(/€150.00 was billed to this unit while it had no payer/)
})
